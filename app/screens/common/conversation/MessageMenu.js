import {
  canDeleteMessage,
  messagePreview,
  REPORT_LENGTH,
  reportForm,
} from '@freelancer-client-work/rules';
import { useState, useSyncExternalStore } from 'react';
import { Quote } from '../../../components/chat/Quote';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { useConfirm } from '../../../components/common/useConfirm';
import { TextField } from '../../../components/form/TextField';
import { useReport } from '../../../hooks/chat';
import { copy } from '../../../utils/copy';
import { toast } from '../../../utils/toast';
import { FormSheet } from '../FormSheet';

const DELETE_QUESTION = {
  title: 'Delete for both?',
  text: "The message, its file and any quotes of it are removed for both of you. This can't be undone.",
  action: 'Delete',
  destructive: true,
};

function ReportSheet({ entry, author, ...sheet }) {
  const report = useReport();

  async function send(values) {
    await report(entry.id, values);
    toast.success('Report sent.');
  }

  return (
    <FormSheet
      {...sheet}
      title="Report message"
      subtitle={`The people who run this marketplace will read it. ${author} is not told.`}
      schema={reportForm}
      defaults={{ reason: '' }}
      action={{ title: 'Send report', kind: 'danger' }}
      onSend={send}
    >
      {(control) => (
        <>
          <Quote author={author} excerpt={messagePreview(entry)} />
          <TextField
            control={control}
            name="reason"
            label="What is wrong with it?"
            lines={3}
            counted={{ max: REPORT_LENGTH }}
          />
        </>
      )}
    </FormSheet>
  );
}

/** What can be done with the message `chosen`, as it stands now. The menu was opened `at` a time. */
export function MessageMenu({ chosen, at, open, actions, onClose }) {
  const { timeline, userId } = actions;
  const [reporting, setReporting] = useState(false);
  const [confirm, dialog] = useConfirm();
  const entry = useSyncExternalStore(
    timeline.subscribe,
    () => timeline.get().entries.findLast(({ id }) => id === chosen.id) ?? chosen,
  );
  const { id, body, failure, senderId } = entry;
  const author = actions.nameOf(senderId);

  async function askAndDelete() {
    if (await confirm(DELETE_QUESTION)) actions.remove(id).catch(toast.failure);
  }

  const choices = [
    failure?.retryable && { icon: 'refresh', title: 'Retry', onPress: () => actions.retry(id) },
    actions.canReply(entry) && {
      icon: 'arrow-undo-outline',
      title: 'Reply',
      movesFocus: true,
      onPress: () => actions.reply(entry),
    },
    body && { icon: 'copy-outline', title: 'Copy', onPress: () => copy(body) },
    // Text that is still being sent may have arrived already.
    (failure || entry.file) && {
      icon: 'trash-outline',
      title: 'Discard',
      tone: 'danger',
      onPress: () => actions.discard(id),
    },
    canDeleteMessage(entry, userId, at) && {
      icon: 'trash-outline',
      title: 'Delete for both',
      tone: 'danger',
      onPress: askAndDelete,
    },
    senderId !== userId && {
      icon: 'flag-outline',
      title: 'Report',
      tone: 'danger',
      onPress: () => setReporting(true),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={open}
        title={senderId === userId ? 'Your message' : author}
        subtitle={messagePreview(entry)}
        actions={choices}
        onClose={onClose}
      />
      <ReportSheet
        visible={reporting}
        entry={entry}
        author={author}
        onClose={() => setReporting(false)}
      />
      {dialog}
    </>
  );
}
