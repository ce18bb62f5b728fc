import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Rule } from './layout';
import { CORNER, makeStyles } from './theme';

type Props = ViewProps & {
  /** For rows: no padding, and a hairline between children. */
  ruled?: boolean;
};

export function Slip({ ruled, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.slip, !ruled && styles.padded, style]}>
      {ruled
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Rule />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slip: { backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.rule, borderRadius: CORNER },
  padded: { padding: 16, gap: 12 },
}));
