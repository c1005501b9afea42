import { useEffect, useEffectEvent, useState } from 'react';
import TextField from '../../components/TextField';

/**
 * A field that saves when editing ends. `parse(text)` returns the value for `onCommit`, or null to
 * show `errorMessage`. Other props go to the `TextField`.
 */
const SettingField = ({ value, parse, errorMessage, onCommit, ...fieldProps }) => {
  const [draft, setDraft] = useState(null);
  // Another control has changed the setting, so the typed text is obsolete.
  if (draft && draft.baseValue !== value) {
    setDraft(null);
  }

  const commitDraft = () => {
    if (!draft) {
      return;
    }
    const parsed = parse(draft.text);
    if (parsed === null) {
      setDraft({ ...draft, isInvalid: true });
    } else {
      setDraft(null);
      onCommit(parsed);
    }
  };

  // On a phone, leaving the screen does not blur the field first.
  const commitOnUnmount = useEffectEvent(commitDraft);
  useEffect(() => () => commitOnUnmount(), []);

  return (
    <TextField
      value={draft?.text ?? String(value)}
      error={draft?.isInvalid ? errorMessage : null}
      onChangeText={(text) => setDraft({ text, baseValue: value })}
      onBlur={commitDraft}
      onSubmitEditing={commitDraft}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
};

export default SettingField;
