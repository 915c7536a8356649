import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import type {ButtonAction} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {TextLink} from '@components/atoms/TextLink';
import {toTintBackground} from '@constants/colors/colors';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {useColors} from '@hooks/useColors';

const TINTS = {info: 'blue', warning: 'orange', error: 'red'} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TINTS;
  action?: ButtonAction;
}

export const Notice = ({message, tone = 'info', action}: NoticeProps) => {
  const tint = TINTS[tone];
  const backgroundColor = toTintBackground(useColors()[tint]);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? 'assertive' : undefined}
      style={[
        styles.notice,
        action && styles.noticeWithAction,
        {backgroundColor},
      ]}>
      <Icon
        icon={tone === 'info' ? faCircleInfo : faCircleExclamation}
        color={tint}
        size={20}
      />
      <View style={styles.body}>
        <AppText>{message}</AppText>
        {action && <TextLink {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.button,
  },
  noticeWithAction: {paddingBottom: 2},
  body: {flex: 1},
});
