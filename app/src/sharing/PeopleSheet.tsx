import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { afterClosing } from '../components/afterClosing';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { useSheetClosing } from '../hooks/useKeptWords';
import { InviteForm } from './InviteForm';
import { PeopleList } from './PeopleList';
import { useParting } from './useParting';
import { useSharing, type SharingState } from './useSharing';

interface PeopleSheetProps {
  projectId: string;
  onClose: () => void;
}

function obstacleToInviting({ role, places }: SharingState): 'notOwner' | 'free' | 'full' | null {
  if (role !== 'owner') return 'notOwner';
  if (places.allowed === 0) return 'free';
  return places.used >= places.allowed ? 'full' : null;
}

/** Share project: who has it, who is invited, and what this person can do about that. */
export function PeopleSheet({ projectId, onClose }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const sharing = useSharing(projectId);
  const { leave } = useParting(sharing);
  const [typed, setTyped] = useState('');
  const [sent, setSent] = useState<string[]>([]);
  const obstacle = obstacleToInviting(sharing);
  const words = obstacle ? '' : typed;
  const close = useSheetClosing(t('title'), { words }, onClose);

  const upgrade = (): void => {
    onClose();
    afterClosing(() => navigation.navigate('Upgrade', { limit: 'collaborators' }));
  };

  return (
    <Sheet title={t('title')} width={480} hasUnsavedInput={!!words} onClose={close}>
      {sharing.isOffline && <Notice tone="plain" icon="cloud-off-outline" message={t('offline')} />}
      {obstacle ? (
        <Notice tone="plain" message={t(`obstacles.${obstacle}`)} />
      ) : (
        <InviteForm
          key={sent.length}
          sharing={sharing}
          sentTo={sent.at(-1)}
          onSent={email => setSent([...sent, email])}
          onTyped={setTyped}
        />
      )}
      {obstacle === 'free' && <Button label={t('upgrade')} onPress={upgrade} />}
      <PeopleList sharing={sharing} />
      {obstacle === 'notOwner' && (
        <Button
          look="danger"
          label={t('leave.label')}
          disabled={sharing.isOffline}
          onPress={() => void leave()}
        />
      )}
    </Sheet>
  );
}
