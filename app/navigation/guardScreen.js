import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { layout } from '../styles/layout';
import { WhileInFront } from './WhileInFront';

/** A screen that fails leaves the header and tabs standing, so there is a way out. */
export function guardScreen({ children }) {
  return (
    <WhileInFront style={layout.fill}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </WhileInFront>
  );
}
