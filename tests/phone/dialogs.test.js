import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dialog } from '../../src/components/ui/overlays/Dialog';
import { QuestionHost } from '../../src/components/ui/overlays/QuestionHost';
import { duration } from '../../src/config/theme';
import { confirm } from '../../src/state/app/question';
import { renderOnPhone } from '../support/phone/renderOnPhone.js';

jest.useFakeTimers();

const titles = () => screen.queryAllByText(/\?$/).map(({ props }) => props.children);
const askAbout = (title) => confirm({ title, action: 'Yes' });
const answer = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Yes' })));
const pause = () => act(async () => jest.advanceTimersByTime(duration.normal));

async function seesAfterAPause(title) {
  expect(titles()).toEqual([]);
  await pause();
  expect(titles()).toEqual([title]);
}

test('one modal is shown at a time, and none while the last may still be closing', async () => {
  renderOnPhone(
    <>
      <Dialog title="Sheet?" />
      <QuestionHost />
    </>,
  );
  expect(titles()).toEqual(['Sheet?']);

  for (const title of ['First?', 'Second?']) {
    await act(async () => void askAbout(title));
    await seesAfterAPause(title);
    await answer();
  }
  await seesAfterAPause('Sheet?');
});
