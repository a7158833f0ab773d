import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { RADII } from './tokens';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
}

/** A card of rows with dividers. For a list of unbounded length, use GroupedList. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.surface }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
