import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface QuestionInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  onSend(): void;
}

/** Grows with its text. The return key sends, and leaves the keyboard up. */
export function QuestionInput({ onSend, ...input }: QuestionInputProps): ReactElement {
  return (
    <TextInput
      multiline
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={onSend}
      {...input}
    />
  );
}
