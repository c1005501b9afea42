import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_MAX_WIDTH, COMPACT_FONT_SCALE, SPACING } from '../utils/tokens';
import AppText from './AppText';
import Button from './Button';
import MessageArea from './MessageArea';

/**
 * The frame of every screen after Timer: Back, the title, and a scrolling column. A page whose
 * content is a list passes `isScrollable={false}` and gives that list `pageStyles.column`.
 */
const Page = ({ title, subtitle, action, footer, isScrollable = true, children }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <SafeAreaView style={styles.fill} role="main">
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        enabled={Platform.OS === 'android'}
      >
        <View style={[pageStyles.column, styles.header]}>
          <Button
            icon="arrow-left"
            aria-label="Back"
            onPress={() => navigation.goBack()}
            testID={isFocused ? 'back' : undefined}
          />
          <View style={styles.fill}>
            <AppText
              variant="title"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText
                variant="caption"
                tone="mutedInk"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {action}
        </View>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[pageStyles.column, styles.content]}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[pageStyles.column, styles.footer]}>{footer}</View>}
        {isFocused && <MessageArea style={[pageStyles.column, styles.footer]} />}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
    paddingVertical: SPACING.small,
  },
  content: { flexGrow: 1, gap: SPACING.gutter, paddingBottom: SPACING.section },
  footer: { paddingVertical: SPACING.small },
});

export default Page;
