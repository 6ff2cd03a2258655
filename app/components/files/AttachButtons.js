import { View } from 'react-native';
import { IconButton } from '../common/IconButton';

export function AttachButtons({ staged }) {
  const shared = { color: 'brand', disabled: staged.disabled };
  return (
    <View style={{ flexDirection: 'row' }}>
      <IconButton
        icon="image-outline"
        label="Attach a photo"
        onPress={staged.pickImages}
        {...shared}
      />
      <IconButton icon="attach" label="Attach a file" onPress={staged.pickDocuments} {...shared} />
    </View>
  );
}
