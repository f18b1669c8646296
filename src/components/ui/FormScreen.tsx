import { DiscardGuard, type DiscardGuardProps } from './DiscardGuard';
import { FormLayout, type FormLayoutProps } from './FormLayout';
import { TopBar, type TopBarProps } from './TopBar';

type FormScreenProps = Omit<FormLayoutProps, 'header'> &
  Pick<TopBarProps, 'title' | 'actions'> &
  DiscardGuardProps;

/** A full-screen form. Leaving it asks before losing text. */
export function FormScreen(props: FormScreenProps) {
  const { title, actions, hasUnsavedChanges, onDiscard, ...layoutProps } = props;
  return (
    <>
      <FormLayout
        header={<TopBar leadingButton="close" title={title} actions={actions} />}
        {...layoutProps}
      />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} onDiscard={onDiscard} />
    </>
  );
}
