import { memo, type ComponentType, type FunctionComponent, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, and a new `onPress` function alone does not render the control again. */
export function memoizeControl<Props extends { onPress: () => void }>(
  control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Control: ComponentType<Props> = memo(control);
  return function MemoizedControl(props: Props): ReactElement {
    const onPress = useLatestCallback(props.onPress);
    return <Control {...props} onPress={onPress} />;
  };
}
