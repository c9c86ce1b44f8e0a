export const feeds = {
  title: 'Feeds',
  entrance: 'Marketplace feeds',
  hint: 'Drom, Avito and Yandex Market',
  feed: 'Feed',
  new: 'New feed',
  empty: 'No feeds yet',
  emptyHint:
    'A feed is a link from which Drom, Avito or Yandex Market pulls your stock. Sold and reserved parts drop out by themselves.',
  formats: { drom: 'Drom XML', avito: 'Avito XML', yandex: 'Yandex YML' },
  state: 'State',
  live: 'Published',
  paused: 'Paused',
  wholeStock: 'The whole stock',
  noGroup: 'Parts with no group',
  fields: {
    exportGroup: 'Parts',
    address: 'Address',
    sparePartType: 'Type of part',
    partUrl: "A part's page",
  },
  groupHint:
    'A part is published while it is in stock and has a price. To make an export group, select parts in Stock and choose Group.',
  avitoHint:
    'Both go into every ad. Spell the type (SparePartType) as Avito does, such as Кузов or Автосвет.',
  partUrlHint:
    "If you have a web shop, enter a part's address there, with {{slot}} for its article. Otherwise offers lead to your public page, while that is on.",
  addTag: 'Add a tag',
  removeTag: 'Remove the tag',
  tagName: 'Tag',
  tagValue: 'Value',
  tagsHint:
    'Further tags that Avito asks for in this category. Each goes into every ad.',
  link: 'Link',
  linkHint:
    "Paste it into the marketplace's automatic upload. Anyone who has it sees these parts, their prices and photos.",
  unreachable:
    "A marketplace cannot reach this address. Set PUBLIC_URL to the server's public one.",
  published: 'In the feed',
  leftOut: 'Left out',
  nothingPublished:
    'This feed is empty. A marketplace that pulls it takes down all of its listings.',
  reasons: {
    no_price: 'No price',
    reserved: 'Reserved',
    sold: 'Sold',
    written_off: 'Written off',
  },
  leftOutFor: {
    no_price: 'Left out until they have a price',
    reserved: 'Left out while reserved',
    sold: 'Left out as sold',
    written_off: 'Left out as written off',
  },
  isPaused:
    'The link and its photos are closed. The link stays the same when you resume.',
  resume: 'Resume',
  pause: {
    action: 'Pause',
    title: 'Pause this feed?',
    text: 'Its link and photos stop working until you resume. Meanwhile the marketplace learns of no sales, and may take the listings down.',
  },
  replace: {
    action: 'Replace the link',
    title: 'Replace the link?',
    text: 'The old link stops working at once. Give the new one to the marketplace.',
  },
  remove: {
    action: 'Delete',
    title: 'Delete this feed?',
    text: 'Its link stops working for good. The parts stay as they are.',
  },
  setGroup: 'Group',
  groupName: 'Name',
  setGroupHint_one:
    'For {{count}} part. Type a new group, or choose one below.',
  setGroupHint_other:
    'For {{count}} parts. Type a new group, or choose one below.',
  clearGroup: 'No group',
};
