import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Button} from 'react-native';
import {useOverlays} from '../../Components/feedback/overlays';
import {Sheet} from '../../Components/layout/Sheet';
import {renderUi} from './renderUi';

function FloorSheet({onClose, onAnswer}) {
  const {confirm, toast} = useOverlays();
  const question = {title: 'Remove floor?', action: 'Remove it'};
  return (
    <Sheet visible title="Floor" onClose={onClose}>
      <Button title="Remove" onPress={() => confirm(question).then(onAnswer)} />
      <Button title="Save" onPress={() => toast('Floor saved')} />
    </Sheet>
  );
}

const fire = (text, event) =>
  act(
    async () =>
      void fireEvent(
        screen.getByText(text, {includeHiddenElements: true}),
        event,
      ),
  );

beforeEach(() => jest.useFakeTimers());

test('Back answers a question with no before it closes the sheet beneath', async () => {
  const [onClose, onAnswer] = [jest.fn(), jest.fn()];
  renderUi(<FloorSheet onClose={onClose} onAnswer={onAnswer} />);
  await fire('Remove', 'press');
  expect(screen.getByText('Remove floor?')).toBeTruthy();

  await fire('Floor', 'requestClose');
  expect(screen.queryByText('Remove floor?')).toBeNull();
  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(onClose).not.toHaveBeenCalled();

  await fire('Floor', 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('VoiceOver reads a toast', async () => {
  renderUi(<FloorSheet />);
  await fire('Save', 'press');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Floor saved',
  );
});
