import { ErrorBoundary } from '../components/common/ErrorBoundary';

/** A screen that fails leaves the header and tabs standing, so there is a way out. */
export function guardScreen({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
