import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import CopyButton from '../../components/CopyButton';
import Dialog from '../../components/modals/Dialog';
import { useDialog } from '../../components/modals/DialogProvider';
import { useServices } from '../../contexts/ServicesContext';
import { formatDateTime } from '../../utils/dateText';
import { SPACING } from '../../utils/tokens';
import ScrambleText from '../scramble/ScrambleText';
import { formatAverageForSharing, formatAverageTitle, listAverageEntries } from './averageText';

const renderEntry = ({ item: { solve, label } }) => (
  <View style={styles.entry}>
    <AppText variant="mono" testID="average-entry">
      {label}
    </AppText>
    {solve.scramble !== '' && (
      <ScrambleText text={solve.scramble} variant="monoCaption" tone="mutedInk" />
    )}
  </View>
);

const AverageDialog = ({ average }) => {
  const { closeDialog } = useDialog();
  const { sharing } = useServices();
  const getText = () => formatAverageForSharing(average);

  // A browser rejects when the user dismisses its share sheet, which needs no message.
  const shareAverage = () => sharing.shareText(getText()).catch(() => null);

  const footer = (
    <ButtonRow>
      <CopyButton label="Copy" getText={getText} testID="copy-average" />
      {sharing.canShareText && (
        <Button label="Share" onPress={shareAverage} testID="share-average" />
      )}
    </ButtonRow>
  );

  return (
    <Dialog
      title={formatAverageTitle(average)}
      onDismiss={closeDialog}
      hasCloseButton
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        data={listAverageEntries(average)}
        keyExtractor={({ solve }) => solve.id}
        renderItem={renderEntry}
        initialNumToRender={12}
        ListHeaderComponent={
          <AppText variant="caption" tone="mutedInk" style={styles.entry}>
            {formatDateTime(average.solves.at(-1).createdAt)}
          </AppText>
        }
        style={styles.list}
        tabIndex={0}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  list: { marginBottom: SPACING.small },
  entry: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.small },
});

export default AverageDialog;
