import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportInput, reportReasons } from '#rules/input/report.js';
import { limits } from '#rules/limits.js';
import { Button, RadioList, Sheet, Text } from '#mobile/components';
import { FieldError, FormError, FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { api } from '#mobile/platform/api';
import { toast } from '#mobile/platform/toast';

function ReportForm({ target, onClose }) {
  const { t } = useTranslation('safety');
  const { control, formState, submit } = useZodForm(reportInput, {
    defaultValues: { kind: target.kind, targetId: target.id, reason: null, details: '' },
  });
  const reason = useController({ control, name: 'reason' });

  const send = submit(async (report) => {
    await api.post('/reports', report);
    onClose();
    toast(t('report.sent'));
  });

  return (
    <Sheet
      title={t(`report.title.${target.kind}`)}
      dirty={Boolean(formState.dirtyFields.details)}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button title={t('report.send')} loading={formState.isSubmitting} onPress={send} />
        </>
      }
    >
      <Text variant="secondary">{t(`report.whoSees.${target.kind}`)}</Text>
      <RadioList
        label={t('report.reason')}
        options={reportReasons.map((value) => ({ value, title: t(`report.reasons.${value}`) }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
      />
      <FieldError message={reason.fieldState.error?.message} />
      <FormField
        multiline
        control={control}
        name="details"
        label={t('report.details')}
        max={limits.reportDetails}
      />
    </Sheet>
  );
}

/** `target` is `{ kind, id }`, with one of `reportKinds`. Without one, nothing shows. */
export function ReportSheet({ target, onClose }) {
  return target ? <ReportForm key={target.id} target={target} onClose={onClose} /> : null;
}
