import { CURRENCIES } from '@corkloom/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { FormLine } from '../parts/FormSheet';

interface CurrencyLineProps {
  currency: string;
  /** These are one tap away. */
  recent: string[];
  onChange: (currency: string) => void;
}

const MOST_CHIPS = 2;

function nameOf(currency: string, language: string): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name' })
    .format(100)
    .replace(/\p{Nd}[\p{Nd}.,٫]*/u, '')
    .trim();
}

export function CurrencyLine({ currency, recent, onChange }: CurrencyLineProps): ReactElement {
  const { t } = useTranslation('clients');
  const [isChoosing, setChoosing] = useState(false);
  const usual = recent.slice(0, MOST_CHIPS);
  const offered = usual.includes(currency) ? usual : [...usual.slice(0, 1), currency];
  return (
    <FormLine label={t('payments.currency')}>
      {offered.map(code => (
        <Chip key={code} label={code} isOn={code === currency} onPress={() => onChange(code)} />
      ))}
      <Chip label={t('payments.otherCurrency')} isOn={false} onPress={() => setChoosing(true)} />
      {isChoosing && <CurrencySheet onChange={onChange} onClose={() => setChoosing(false)} />}
    </FormLine>
  );
}

function CurrencySheet({
  onChange,
  onClose,
}: Pick<CurrencyLineProps, 'onChange'> & { onClose: () => void }): ReactElement {
  const { t, i18n } = useTranslation('clients');
  const names = useMemo(() => CURRENCIES.map(code => nameOf(code, i18n.language)), [i18n.language]);
  const choices = CURRENCIES.map((code, position) => ({
    key: code,
    label: code,
    caption: names[position],
    words: names[position],
    onChoose: () => onChange(code),
  }));
  return (
    <ChoiceSheet
      startsWithSearch
      title={t('payments.currency')}
      choices={choices}
      onClose={onClose}
    />
  );
}
