import { act, fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';
import { getKeyRows } from '@/components/keypad/keyLayouts';
import { fillInputs, focusInput, getInput, pressKeys } from '@test/support/inputScreen';
import { advanceTimers, renderApp } from '@test/support/renderApp';

async function openKeypad(text = '') {
  const app = await renderApp({ path: '/solver/linear-inequality?mode=text' });
  fillInputs({ Inequality: text });
  focusInput('Inequality');
  return app;
}

describe('Keypad', () => {
  it('replaces the system keyboard', async () => {
    await openKeypad();
    expect(getInput('Inequality')).toHaveProp('inputMode', 'none');
  });

  it('writes at the caret that the user placed', async () => {
    await openKeypad('13');
    const selection = { start: 1, end: 1 };
    fireEvent(getInput('Inequality'), 'selectionChange', { nativeEvent: { selection } });
    pressKeys('2', 'Plus');
    expect(getInput('Inequality')).toHaveDisplayValue('12+3');
  });

  it('writes after a paste', async () => {
    await openKeypad('2x');
    pressKeys('Less than', '4');
    expect(getInput('Inequality')).toHaveDisplayValue('2x<4');
  });

  it('returns to the digits after a sign of the second page', async () => {
    await openKeypad();
    pressKeys('x', 'More signs', 'Less than or equal to', '5');
    expect(getInput('Inequality')).toHaveDisplayValue('x≤5');
  });

  it('keeps the last letter on the first page', async () => {
    await openKeypad();
    pressKeys('2', 'Letters', 't', 'Plus', 't');
    expect(getInput('Inequality')).toHaveDisplayValue('2t+t');
  });

  it('repeats backspace while it is held', async () => {
    await openKeypad();
    pressKeys('1', '2', '3', '4');
    fireEvent(screen.getByLabelText('Backspace'), 'longPress');
    await advanceTimers(1000);
    expect(getInput('Inequality')).toHaveDisplayValue('');
  });

  it('stops repeating when backspace is released', async () => {
    const { user } = await openKeypad();
    await user.longPress(screen.getByLabelText('Backspace'));
    pressKeys('7');
    await advanceTimers(1000);
    expect(getInput('Inequality')).toHaveDisplayValue('7');
  });

  it('plays the haptic that needs no permission', async () => {
    const playHaptic = Platform.select({
      android: performAndroidHapticsAsync,
      ios: selectionAsync,
    });
    await openKeypad();
    playHaptic.mockClear();
    pressKeys('7');
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('leaves Solve on the screen when it is hidden', async () => {
    await openKeypad();
    pressKeys('Hide keypad');
    expect(screen.queryByLabelText('Keypad')).toBeNull();
    expect(screen.getByRole('button', { name: 'Solve' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    describe('after Next field', () => {
      const caretEvent = { nativeEvent: { selection: { start: 1, end: 1 } } };

      beforeEach(async () => {
        await renderApp({ path: '/solver/cone' });
        fillInputs({ 'Radius r': '3', 'Height h': '4' });
        focusInput('Radius r');
        pressKeys('Next field');
      });

      it('replaces the text despite the late caret event of the focus', () => {
        fireEvent(getInput('Height h'), 'selectionChange', caretEvent);
        pressKeys('7');
        expect(getInput('Height h')).toHaveDisplayValue('7');
      });

      it('writes at a caret that a tap placed', () => {
        fireEvent(getInput('Height h'), 'pressIn');
        fireEvent(getInput('Height h'), 'selectionChange', caretEvent);
        pressKeys('7');
        expect(getInput('Height h')).toHaveDisplayValue('47');
      });
    });
  }

  if (Platform.OS === 'android') {
    it('closes on the back button and consumes the press', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openKeypad();
      const [, handleBackPress] = addListener.mock.lastCall;
      expect(await act(async () => handleBackPress())).toBe(true);
      expect(screen.queryByLabelText('Keypad')).toBeNull();
    });
  }
});

describe('getKeyRows', () => {
  it.each(['.', ','])('offers the decimal mark "%s"', (decimalMark) => {
    const keys = getKeyRows('number', 'digits', { decimalMark, recentLetter: 'y' }).flat();
    const marks = keys.map((key) => key.face.text).filter((text) => ['.', ','].includes(text));
    expect(marks).toEqual([decimalMark]);
  });
});
