import { DiscardGuard } from './DiscardGuard';
import { FormLayout, type FormLayoutProps } from './FormLayout';
import { TopBar, type TopBarProps } from './TopBar';

interface FormScreenProps
  extends Omit<FormLayoutProps, 'header'>, Pick<TopBarProps, 'title' | 'actions'> {
  hasUnsavedChanges: boolean;
}

/** A full-screen form. Leaving it asks before losing text. */
export function FormScreen({ title, actions, hasUnsavedChanges, ...layoutProps }: FormScreenProps) {
  return (
    <>
      <FormLayout
        header={<TopBar leadingButton="close" title={title} actions={actions} />}
        {...layoutProps}
      />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
