import { BLANK_PROFILE, readProfile, type ProfileForm } from '@/domain/profile';
import { savedProfile, typedProfile } from '@/stores/records';

/** The form as it stands, for event handlers. */
export function profileForm(): ProfileForm {
  return typedProfile.get() ?? savedProfile.get() ?? BLANK_PROFILE;
}

/** One part of the form. The caller redraws only when that part changes. */
export function useProfileForm<Part>(pick: (form: ProfileForm) => Part): Part {
  const saved = savedProfile.useStore(({ value }) => value);
  return typedProfile.useStore(({ value }) => pick(value ?? saved ?? BLANK_PROFILE));
}

export function editProfile(field: keyof ProfileForm, text: string): void {
  void typedProfile.put({ ...profileForm(), [field]: text });
}

/** Call it only when the form has no problems. Answers whether the profile was stored. */
export async function saveProfile(): Promise<boolean> {
  const stored = await savedProfile.put({ ...readProfile(profileForm()).tidied, updatedAt: new Date().toISOString() });
  if (stored) await typedProfile.clear();
  return stored;
}
