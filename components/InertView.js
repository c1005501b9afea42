import { StyleSheet, View } from 'react-native';

/** While `isInert`, its content is unreachable by touch, keyboard and screen reader. */
const InertView = ({ isInert, style, ...viewProps }) => (
  <View
    style={[style, isInert && styles.inert]}
    aria-hidden={isInert}
    inert={isInert}
    collapsable={false}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});

export default InertView;
