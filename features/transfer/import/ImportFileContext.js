import { createContext, useContext, useMemo, useState } from 'react';

const ImportFileContext = createContext(null);

/** Carries the parsed file from Settings to Import. It is too large for a route parameter. */
export const ImportFileProvider = ({ children }) => {
  const [importFile, setImportFile] = useState(null);
  const value = useMemo(() => ({ importFile, setImportFile }), [importFile]);

  return <ImportFileContext value={value}>{children}</ImportFileContext>;
};

export const useImportFile = () => useContext(ImportFileContext);
