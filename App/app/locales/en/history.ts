export const history = {
  title: 'History',
  actions: {
    created: 'Card created',
    edited: 'Edited',
    deleted: 'Card deleted',
    restored: 'Card restored',
    reserved: 'Put in reserve',
    released: 'Back in stock',
    returned: 'Returned by the customer',
    sold: 'Handed over',
    written_off: 'Written off',
    transferred: 'Transferred',
    photo_added: 'Photo added',
    photo_removed: 'Photo deleted',
  },
};
