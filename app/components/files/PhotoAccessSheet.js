import { Linking } from 'react-native';
import { ActionSheet } from '../common/ActionSheet';

export function PhotoAccessSheet({ staged }) {
  return (
    <ActionSheet
      visible={staged.denied}
      title="Photo access is off"
      subtitle="To attach screenshots from your gallery, allow access to photos in Settings. Only the ones you choose are sent."
      onClose={staged.dismissDenied}
      actions={[
        { icon: 'settings-outline', title: 'Open Settings', onPress: () => Linking.openSettings() },
        { icon: 'folder-outline', title: 'Choose a file instead', onPress: staged.pickDocuments },
      ]}
    />
  );
}
