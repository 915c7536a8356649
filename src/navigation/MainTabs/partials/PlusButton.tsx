import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {ListRow} from '@components/molecules/ListRow';
import {Sheet} from '@components/organisms/Sheet';
import {strings} from '@constants/languages';
import {PLUS_BUTTON_SIZE, RADIUS} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {useQuickActions} from '@hooks/useQuickActions';

export const PlusButton = () => {
  const styles = useStyles();
  const quickActions = useQuickActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={strings.navigation.add}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Icon icon={faPlus} color="onAccent" size={24} />
      </Touchable>
      <Sheet
        title={strings.navigation.addTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <View>
          {Object.values(quickActions).map(action => (
            <ListRow
              key={action.title}
              {...action}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    position: 'absolute',
    top: -PLUS_BUTTON_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: PLUS_BUTTON_SIZE,
    height: PLUS_BUTTON_SIZE,
    borderWidth: 5,
    borderRadius: RADIUS.pill,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
