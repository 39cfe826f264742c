import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps its content from screen readers and, in a browser, from the Tab key. */
export function Inert({ when = true, ...view }: ViewProps & { when?: boolean }): ReactElement {
  return <View aria-hidden={when} {...{ inert: when }} {...view} />;
}
