import { FlatList } from 'react-native';
import Page, { pageStyles } from '../components/Page';
import ConfirmImportButton from '../features/transfer/import/ConfirmImportButton';
import ImportOverview from '../features/transfer/import/ImportOverview';
import ImportRow from '../features/transfer/import/ImportRow';
import OtherPuzzlesCard from '../features/transfer/import/OtherPuzzlesCard';
import useImportPlan from '../features/transfer/import/useImportPlan';

const ImportScreen = ({ navigation }) => {
  const { importFile, snapshot, plan, includesDoubtful, setIncludesDoubtful, setChoice } =
    useImportPlan();
  const { rows, otherPuzzleSources } = plan;

  return (
    <Page
      title="Import"
      subtitle={`From ${importFile.timerName}`}
      isScrollable={false}
      footer={<ConfirmImportButton plan={plan} onDone={() => navigation.goBack()} />}
    >
      <FlatList
        data={rows}
        keyExtractor={(row) => row.source.key}
        renderItem={({ item }) => <ImportRow row={item} snapshot={snapshot} onChoose={setChoice} />}
        ListHeaderComponent={
          <ImportOverview
            importFile={importFile}
            plan={plan}
            includesDoubtful={includesDoubtful}
            onChangeDoubtful={setIncludesDoubtful}
          />
        }
        ListFooterComponent={
          otherPuzzleSources.length > 0 ? <OtherPuzzlesCard sources={otherPuzzleSources} /> : null
        }
        contentContainerStyle={pageStyles.column}
      />
    </Page>
  );
};

export default ImportScreen;
