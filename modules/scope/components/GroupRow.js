// The top of a group's card: its name, which collapses it, its measurements and its menu.

import { View } from 'react-native';

import { ActionMenu, Button, Icon, IconButton, Touchable } from '@components/common';
import { useHasLargeText } from '@hooks/useHasLargeText';

import { useBuilder } from '../BuilderContext';
import GroupTitle from './GroupTitle';
import { rowStyles } from './rowStyles';

export default function GroupRow({ group, sectionCount, lineCount, isCollapsed }) {
  const { commands, openDialog, toggleGroup } = useBuilder();
  const groupId = group.id;
  const hasLargeText = useHasLargeText();
  const measureLabel = `Measure ${group.name}`;
  const openRoom = () => openDialog('room', { groupId });
  const actions = [
    {
      label: 'Rename',
      icon: 'create-outline',
      onPress: () => openDialog('rename', { collection: 'groups', target: group }),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => commands.duplicateGroup(group) },
    sectionCount > 1 && {
      label: 'Reorder sections',
      icon: 'swap-vertical-outline',
      onPress: () => openDialog('reorder', { collection: 'sections', parent: group }),
    },
    lineCount > 0 && {
      label: 'Save as preset',
      icon: 'bookmark-outline',
      onPress: () => openDialog('savePreset', { groupId }),
    },
    {
      label: 'Delete room',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => commands.deleteSubtree(group),
    },
  ];

  return (
    <View style={[rowStyles.group, isCollapsed && rowStyles.groupEnd]}>
      <Touchable
        aria-expanded={!isCollapsed}
        onPress={() => toggleGroup(groupId)}
        style={rowStyles.groupTitle}
      >
        <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} size={16} color="muted" />
        <GroupTitle group={group} lineCount={lineCount} />
      </Touchable>
      {hasLargeText ? (
        <IconButton icon="resize-outline" color="accent" label={measureLabel} onPress={openRoom} />
      ) : (
        <Button label="Measure" aria-label={measureLabel} variant="link" onPress={openRoom} />
      )}
      <ActionMenu label={`${group.name} room actions`} title={group.name} actions={actions} />
    </View>
  );
}
