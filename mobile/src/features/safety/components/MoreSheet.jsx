import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { BlockPerson } from './BlockPerson';
import { ReportSheet } from './ReportSheet';

/**
 * Reports the record of this `kind`, `id` and `name`. It also blocks a user, or the record's
 * `author`, given as `{id, name}`. Mount it to open it.
 */
export function MoreSheet({ onClose, ...props }) {
  const { t } = useTranslation();
  // A live change behind the sheet must not turn it on someone else.
  const [{ kind, id, name, author }] = useState(props);
  const [step, setStep] = useState('menu');
  const person = kind === 'user' ? { id, name } : author;
  if (step === 'reporting') {
    return <ReportSheet kind={kind} id={id} onSent={() => setStep('reported')} onClose={onClose} />;
  }
  return (
    <Sheet visible title={name} onClose={onClose}>
      {step === 'reported' ? (
        <Callout
          tone="success"
          title={t('safety.report.sent')}
          message={t('safety.report.sentHint')}
        />
      ) : (
        <Card variant="rows">
          <Row
            icon="flag-outline"
            tone="warning"
            title={t(`safety.report.title.${kind}`)}
            subtitle={t('safety.report.hint')}
            onPress={() => setStep('reporting')}
          />
        </Card>
      )}
      {person && <BlockPerson {...person} />}
    </Sheet>
  );
}
