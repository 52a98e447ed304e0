import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateSettings } from '@/core/family/family-commands';
import { FAMILY_NAME_MAX_LENGTH, familyNameSchema } from '@/core/family/family-schema';
import { EditorScreen } from '@/features/common/editor-screen';
import { createResolver } from '@/features/common/form-resolver';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { PageIntro } from '@/ui/components/page-intro';
import { FormTextField } from '@/ui/forms/form-fields';
import { Mascot } from '@/ui/illustrations/mascot';

export function FamilyNameScreen(): ReactElement {
  const { runCommand } = useCore();
  const { name } = useFamily();
  const form = useForm({ defaultValues: { name }, resolver: createResolver(familyNameSchema) });

  return (
    <EditorScreen
      title="Rename your family"
      form={form}
      saveLabel="Save name"
      onSave={(values) => runCommand(updateSettings, values).then(() => 'Name saved')}
    >
      <PageIntro
        picture={<Mascot stage={3} mood="curious" size={120} />}
        title="What are you called?"
        message="This name greets everyone when the app opens."
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Family name"
        characterLimit={FAMILY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
    </EditorScreen>
  );
}
