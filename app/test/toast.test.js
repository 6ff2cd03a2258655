import { act, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../components/common/ToastHost';
import { toast } from '../utils/toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a banner that comes just as a toast runs out stays for its own time', async () => {
  await render(<ToastHost />);
  await act(() => toast.success('Proposal sent'));
  await act(() => jest.advanceTimersByTime(2999));
  expect(screen.getByText('Proposal sent')).toBeTruthy();

  await act(() => {
    toast.notice('Your proposal was declined');
    jest.advanceTimersByTime(1);
  });
  await act(() => jest.advanceTimersByTime(4000));
  expect(screen.getByText('Your proposal was declined')).toBeTruthy();

  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Your proposal was declined')).toBeNull();
});
