import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import Button from './Button';

/** Copies `getText()` and reports the outcome in its own label. */
const CopyButton = ({ label, getText, testID }) => {
  const { sharing } = useServices();
  const [outcomeLabel, setOutcomeLabel] = useState(null);

  const copyText = async () => {
    const isCopied = await sharing.copyText(getText()).catch(() => false);
    setOutcomeLabel(isCopied ? 'Copied' : 'Could not copy');
  };

  return (
    <Button label={outcomeLabel ?? label} onPress={copyText} aria-live="polite" testID={testID} />
  );
};

export default CopyButton;
