import SettingField from './SettingField';

/** A whole number, clamped to `min`..`max`. */
const IntegerField = ({ min, max, ...fieldProps }) => {
  const parseInteger = (text) =>
    /^[+-]?\d+$/.test(text.trim()) ? Math.min(max, Math.max(min, Number(text))) : null;

  return (
    <SettingField
      parse={parseInteger}
      errorMessage={`Enter ${min} to ${max}`}
      inputMode="numeric"
      inputWidth={64}
      {...fieldProps}
    />
  );
};

export default IntegerField;
