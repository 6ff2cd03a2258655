import { FILES_AT_ONCE } from '@freelancer-client-work/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../context/session';
import { pickDocuments, pickImages, watchPasteAndDrop } from '../services/files/pickers';
import { tooMany } from '../services/files/staging';
import { toast } from '../utils/toast';
import { useDraft } from './useDraft';

const NONE = [];
const REFUSALS_SHOWN = 3;

function report(refusals) {
  const more = refusals.length - REFUSALS_SHOWN;
  const detail = more > 0 ? `${more} more could not be attached.` : undefined;
  if (refusals.length > 0) toast.error(refusals.slice(0, REFUSALS_SHOWN).join('\n'), { detail });
}

/** The files that wait to be sent with the draft under `draftKey`. They outlast a restart. */
export function useStagedFiles(draftKey, { limit = FILES_AT_ONCE, disabled = false } = {}) {
  const { files: service, drafts } = useSession();
  const key = `files:${draftKey}`;
  const [files = NONE] = useDraft(key);
  const [denied, setDenied] = useState(false);

  // Copying takes a while, so each change starts from the list as it is by then.
  const current = () => drafts.get(key) ?? NONE;
  const save = (next) => (next.length > 0 ? drafts.set(key, next) : drafts.remove(key));
  const room = () => limit - current().length;
  const drop = (gone) => save(current().filter(({ id }) => !gone.some((file) => file.id === id)));

  async function add(picked) {
    const onStaged = (file) => save([...current(), file]);
    report(await service.stage(picked, { limit, room, onStaged }));
  }

  async function pickWith(picker) {
    if (room() === 0) return toast.error(tooMany(limit));
    const picked = await picker(room()).catch(() => {
      toast.error("That couldn't be read. If it is in the cloud, download it first.");
      return NONE;
    });
    return picked ? add(picked) : setDenied(true);
  }

  const onPasted = useEffectEvent(add);
  const listening = useIsFocused() && !disabled;
  useEffect(
    () => (listening ? watchPasteAndDrop((picked) => onPasted(picked)) : undefined),
    [listening],
  );

  return {
    files,
    disabled,
    denied,
    copyOf: service.copyOf,
    dismissDenied: () => setDenied(false),
    pickImages: () => pickWith(pickImages),
    pickDocuments: () => pickWith(pickDocuments),
    /** The outbox has taken these files, and will release them. */
    handOver: () => drop(files),
    remove(file) {
      drop([file]);
      service.release(file);
    },
  };
}
