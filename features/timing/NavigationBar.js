import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COMPACT_FONT_SCALE, SPACING } from '../../utils/tokens';

const DESTINATIONS = [
  { route: 'History', icon: 'history', testID: 'open-history' },
  { route: 'Progress', icon: 'chart-line', testID: 'open-progress' },
  { route: 'Records', icon: 'trophy-outline', testID: 'open-records' },
  { route: 'Settings', icon: 'cog-outline', testID: 'open-settings' },
];

const NavigationBar = () => {
  const navigation = useNavigation();

  return (
    <View style={styles.bar} role="navigation">
      {DESTINATIONS.map(({ route, icon, testID }) => (
        <Touchable
          key={route}
          style={styles.item}
          onPress={() => navigation.navigate(route)}
          testID={testID}
        >
          <Icon name={icon} size={24} />
          <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {route}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.small },
});

export default NavigationBar;
