export const TILES = [{ name: 'friendWalk', icon: 'walk', screen: 'FriendWalk' }];
