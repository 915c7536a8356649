import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Button} from '@components/atoms/Button';
import {ErrorNotice} from '@components/molecules/ErrorNotice';
import {ConfirmSheet} from '@components/organisms/ConfirmSheet';
import {strings} from '@constants/languages';
import {Page, type PageProps} from '../Page';
import {PageScroll} from '../PageScroll';
import {useFormPage, type FormPageOptions} from './useFormPage';

interface FormPageProps<Values extends FieldValues, Output>
  extends FormPageOptions<Values, Output>, PageProps {
  submitLabel: string;
  /** Pinned above the submit button, for a result that a long form would push out of view. */
  summary?: ReactNode;
}

/** Saves once, keeps the input on failure, and asks before discarding it. */
export const FormPage = <Values extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
  discardMessage,
  submitLabel,
  summary,
  footer,
  children,
  ...headerProps
}: FormPageProps<Values, Output>) => {
  const page = useFormPage({form, onSubmit, onSaved, discardMessage});
  const {discard} = strings.common;
  return (
    <Page
      {...headerProps}
      footer={
        <>
          {summary}
          <ErrorNotice error={page.saveError} />
          <Button
            label={submitLabel}
            isBusy={page.isSaving}
            onPress={page.submitForm}
          />
          {footer}
        </>
      }>
      <PageScroll>{children}</PageScroll>
      <ConfirmSheet
        title={discard.title}
        message={discardMessage ?? discard.message}
        confirmLabel={discard.confirm}
        cancelLabel={discard.cancel}
        isDestructive
        isOpen={page.isConfirmingDiscard}
        onClose={page.cancelDiscard}
        onConfirm={page.confirmDiscard}
        onHidden={page.finishDiscard}
      />
    </Page>
  );
};
