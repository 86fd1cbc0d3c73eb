import { ProfileTextForm } from './ProfileTextForm';

export const DisplayNameForm = ({ onSaved }: { onSaved: () => void }) => (
  <ProfileTextForm field="displayName" onSaved={onSaved} />
);
