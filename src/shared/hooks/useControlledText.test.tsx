import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { Portal, PortalHost } from '@/shared/overlay/Portal';

import { useControlledText } from './useControlledText';
import { fill } from '../../../test/renderApp';

/** Renders an input in a portal, with its state outside, and returns its value at each render. */
function renderInputInPortal(transformText) {
  const renderedValues = [];

  function Input(props) {
    // React Native's input re-renders on every change event, and its mock does not.
    const [, setEventCount] = useState(0);
    const { value, onChangeText } = useControlledText(props);
    renderedValues.push(value);
    function handleChangeText(text) {
      onChangeText(text);
      setEventCount(count => count + 1);
    }
    return <TextInput aria-label="Note" value={value} onChangeText={handleChangeText} />;
  }

  function Owner() {
    const [value, setValue] = useState('a');
    return (
      <Portal>
        <Input value={value} onChangeText={text => setValue(transformText(text))} />
      </Portal>
    );
  }

  render(<Owner />, { wrapper: PortalHost });
  renderedValues.length = 0;
  return renderedValues;
}

it('never renders the previous text after a change', async () => {
  const renderedValues = renderInputInPortal(text => text);

  await fill('Note', 'ab');

  expect(new Set(renderedValues)).toEqual(new Set(['ab']));
});

it('restores the value when the owner rejects a change', async () => {
  renderInputInPortal(() => 'a');

  await fill('Note', 'ab');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a');
});
