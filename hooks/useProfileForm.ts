import { BLANK_PROFILE, readProfile, type ProfileForm } from '@/domain/profile';
import type { Problems } from '@/domain/reading';
import { savedProfile, typedProfile } from '@/stores/records';

type ProfileEditing = {
  form: ProfileForm;
  problems: Problems<keyof ProfileForm>;
  /** The form differs from the saved profile, which is the one that emails carry. */
  hasUnsavedChanges: boolean;
  change: (field: keyof ProfileForm, text: string) => void;
  discard: () => void;
  /** Call it only when there are no problems. Answers whether the profile was stored. */
  save: () => Promise<boolean>;
};

export function useProfileForm(): ProfileEditing {
  const saved = savedProfile.useStore(({ value }) => value);
  const typed = typedProfile.useStore(({ value }) => value);
  const form = typed ?? saved ?? BLANK_PROFILE;
  const { tidied, problems } = readProfile(form);
  return {
    form,
    problems,
    hasUnsavedChanges: saved !== undefined && typed !== undefined,
    change: (field, text) => void typedProfile.put({ ...(typedProfile.get() ?? form), [field]: text }),
    discard: () => void typedProfile.clear(),
    save: async () => {
      const stored = await savedProfile.put({ ...tidied, updatedAt: new Date().toISOString() });
      if (stored) await typedProfile.clear();
      return stored;
    },
  };
}
