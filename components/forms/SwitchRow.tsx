import type {FC} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {useTheme} from '../../helpers/theme';
import {DISABLED_OPACITY} from '../Touchable';
import {Row} from './Row';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. */
export const SwitchRow: FC<SwitchRowProps> = ({
  label,
  hint,
  isOn,
  onChange,
  isDisabled,
}) => {
  const {colors} = useTheme();
  return (
    <Pressable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <Row label={label} hint={hint}>
        <View
          aria-hidden
          style={[styles.switch, isDisabled && styles.disabled]}>
          <Switch
            value={isOn}
            width={50}
            height={30}
            thumbSize={26}
            onColor={colors.accent}
            offColor={colors.track}
            thumbColor={colors.thumb}
          />
        </View>
      </Row>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  switch: {pointerEvents: 'none'},
  disabled: {opacity: DISABLED_OPACITY},
});
