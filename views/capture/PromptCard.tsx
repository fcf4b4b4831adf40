import type {FC} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {TONES, type Tone} from '../../components/tones';
import {createThemedStyles, SPACING} from '../../helpers/theme';

export interface Prompt {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  /** The first is the main one. */
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** Unlike a sheet, it leaves the live view uncovered. */
export const PromptCard: FC<Prompt> = ({icon, tone, title, body, actions}) => {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.message}>
        <Icon name={icon} size={22} color={TONES[tone].foreground} />
        <View style={styles.text}>
          <Text variant="emphasis">{title}</Text>
          <Text variant="secondary" color="secondaryText">
            {body}
          </Text>
        </View>
      </View>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: SPACING.s,
    padding: SPACING.m,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  message: {flexDirection: 'row', gap: SPACING.m, padding: SPACING.xs},
  text: {flex: 1, gap: 2},
}));
