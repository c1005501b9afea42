import { useEffect, useMemo, useState } from 'react';
import { useLogbook } from '../../../contexts/LogbookContext';
import { useImportFile } from './ImportFileContext';
import { DEFAULT_CHOICES, planImport } from './importPlan';

/** The plan for the picked file under the user's choices, against the data as it was when opened. */
const useImportPlan = () => {
  const { importFile, setImportFile } = useImportFile();
  const { sources } = importFile;
  const logbook = useLogbook();
  const [snapshot] = useState(logbook.snapshot.getValue);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const plan = useMemo(() => planImport(snapshot, sources, choices), [snapshot, sources, choices]);

  // Releases the parsed solves when the screen closes.
  useEffect(() => () => setImportFile(null), [setImportFile]);

  return {
    importFile,
    snapshot,
    plan,
    includesDoubtful: choices.includesDoubtful,
    setIncludesDoubtful: (includesDoubtful) => setChoices({ ...choices, includesDoubtful }),
    setChoice: (choiceName, key, value) =>
      setChoices({ ...choices, [choiceName]: { ...choices[choiceName], [key]: value } }),
  };
};

export default useImportPlan;
