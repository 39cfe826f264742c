import type { ReactElement } from 'react';
import { TextInput, type TextStyle } from 'react-native';
import type { QuestionInputProps } from './QuestionInput';

const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

/** Enter sends. Shift+Enter starts a line, and an input method keeps Enter for itself. */
export function QuestionInput({ onSend, style, ...input }: QuestionInputProps): ReactElement {
  return (
    <TextInput
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      {...input}
      style={[style, GROWS_WITH_TEXT]}
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing) return;
        event.preventDefault();
        onSend();
      }}
    />
  );
}
