import type {FC} from 'react';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {Row, type RowProps} from './Row';

export const LinkRow: FC<RowProps & {onPress: () => void}> = ({
  onPress,
  ...rowProps
}) => (
  <Touchable
    accessibilityLabel={rowProps.label}
    accessibilityHint={rowProps.hint}
    aria-valuetext={rowProps.value}
    onPress={() => onPress()}>
    <Row {...rowProps}>
      <Icon name="right" size={13} color="secondaryText" />
    </Row>
  </Touchable>
);
