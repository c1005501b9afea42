import { useMemo, useState } from 'react';
import { useLogbook } from '../../../contexts/LogbookContext';
import { DEFAULT_CHOICES, planImport } from './importPlan';

/** The plan for `sources` under the user's choices, against the data as it was when opened. */
const useImportPlan = (sources) => {
  const logbook = useLogbook();
  const [snapshot] = useState(logbook.snapshot.getValue);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const plan = useMemo(() => planImport(snapshot, sources, choices), [snapshot, sources, choices]);

  return {
    snapshot,
    plan,
    includesDoubtful: choices.includesDoubtful,
    setIncludesDoubtful: (includesDoubtful) => setChoices({ ...choices, includesDoubtful }),
    setChoice: (choiceName, key, value) =>
      setChoices({ ...choices, [choiceName]: { ...choices[choiceName], [key]: value } }),
  };
};

export default useImportPlan;
