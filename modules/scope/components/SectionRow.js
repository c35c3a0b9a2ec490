// A section's heading, which opens its menu, and the button that adds a line to it.

import { View } from 'react-native';

import { ActionMenu, Icon, IconButton, Text, Touchable } from '@components/common';

import { useBuilder } from '../BuilderContext';
import { rowStyles } from './rowStyles';

export default function SectionRow({ section, lineCount }) {
  const { commands, openDialog } = useBuilder();
  const actions = [
    {
      label: 'Rename',
      icon: 'create-outline',
      onPress: () => openDialog('rename', { collection: 'sections', target: section }),
    },
    lineCount > 1 && {
      label: 'Reorder lines',
      icon: 'swap-vertical-outline',
      onPress: () => openDialog('reorder', { collection: 'lines', parent: section }),
    },
    {
      label: 'Delete section',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => commands.deleteSubtree(section),
    },
  ];

  const renderTitle = (openMenu) => (
    <Touchable
      aria-label={`${section.name} section actions`}
      onPress={openMenu}
      style={rowStyles.sectionTitle}
    >
      <Text numberOfLines={2} style={rowStyles.sectionName}>
        {section.name}
      </Text>
      <Icon name="ellipsis-horizontal" size={14} color="muted" />
    </Touchable>
  );

  return (
    <View style={rowStyles.section}>
      <ActionMenu title={section.name} actions={actions} renderTrigger={renderTitle} />
      <IconButton
        icon="add"
        color="accent"
        label={`Add to ${section.name}`}
        onPress={() => openDialog('addLine', { groupId: section.groupId, section })}
      />
    </View>
  );
}
