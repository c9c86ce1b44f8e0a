import dayjs from 'dayjs';

const dayOf = (moment, shift) =>
  dayjs(moment).add(shift, 'day').format('YYYY-MM-DD');

/**
 * What each screen opens with in the demo yard, by route name. `owner` is an
 * API client. A screen that is not listed needs no parameters.
 */
export async function screenParams(owner) {
  async function find(route, input, fits = () => true) {
    const found = (await owner.call(route, input)).data.find(fits);
    if (!found) throw new Error(`The demo yard has nothing for ${route}.`);
    return found;
  }
  const card = async (...query) => ({ id: (await find(...query)).id });

  const item = await find('listItems', { status: 'in_stock' }, each =>
    Boolean(each.photos.length && each.donorId && each.shelfId),
  );
  const { donorId, shelfId, warehouseId } = item;
  const reserved = await find('listDeals', { status: 'reserved' });
  const issued = await find('listDeals', { status: 'issued' });
  const customer = await card('listCustomers');
  const group = await find('listChats', {}, each => each.title);
  const conversation = await find('listCustomerChats');
  const member = await find('listMembers', {}, each => each.role === 'sales');
  const mark = await find('listTimeMarks', {}, each => each.type === 'in');
  const intake = await card('listIntakes');
  const reset = await owner.call('startPasswordReset', { id: member.id });
  const ids = [item.id];

  return {
    AdvancedSearch: {},
    BalanceMove: { ...customer, command: 'topUpBalance' },
    Call: await card('listCalls'),
    CallEditor: {},
    Camera: {},
    CashEntry: await card('listCash', {
      from: dayOf(issued.createdAt, -1),
      to: dayOf(issued.updatedAt, 1),
    }),
    Channel: await card('listChannels'),
    ChannelEditor: { kind: 'mail' },
    Chat: { id: group.id },
    CompleteShift: { mark },
    Conversation: { id: conversation.id },
    Customer: customer,
    CustomerEditor: customer,
    CustomerPicker: {},
    DayPicker: { title: 'Due' },
    Deal: { id: reserved.id },
    DealLine: { deal: reserved, line: reserved.lines[0] },
    DealPicker: {},
    DealReturn: { deal: issued },
    Delivery: await card('listDeliveries'),
    DeliveryEditor: { dealId: issued.id },
    DeskEditor: {},
    Document: await card('listDocuments'),
    DocumentEditor: { type: 'transfer' },
    Donor: { id: donorId },
    DonorEditor: { id: donorId },
    DonorPicker: {},
    Duplicate: { id: item.id },
    EnterShift: {},
    Feed: await card('listFeeds'),
    FeedEditor: { marketplace: 'avito' },
    FolderEditor: {},
    Forward: await card('listMessages', { chatId: group.id }),
    Group: { id: group.id },
    GroupEditor: {},
    Import: await card('listImports'),
    Intake: intake,
    Invitation: {},
    Item: { id: item.id },
    ItemEditor: { id: item.id },
    ItemPicker: {},
    KitOffer: await card('listKitOffers'),
    KitOfferEditor: await card('listKitOffers'),
    KitPartsPicker: { donorId, chosen: [] },
    KitRequest: await card('listKitRequests'),
    Matches: { mode: 'scan', q: item.article },
    Member: { id: member.id },
    MemberEditor: { member },
    MemberPicker: {},
    MemberShifts: { userId: mark.userId, from: mark.day, to: mark.day },
    Move: { ids },
    NewCashEntry: {},
    NewComment: { itemId: item.id },
    NewKitRequest: {},
    NewShelves: { warehouseId },
    NewTask: {},
    Pay: { deal: reserved },
    PayOut: { deal: await find('listDeals', { refundDue: true }) },
    PeriodPicker: {},
    Photos: { kind: 'item', id: item.id },
    PrintLabels: { source: { of: 'intake', intakeId: intake.id } },
    PublicAddress: { slug: 'north-yard' },
    Refund: { deal: issued },
    RejectMark: { mark },
    Reprice: { ids },
    ResetLink: { member, resetId: reset.id, expiresAt: reset.expiresAt },
    SendPart: { chatId: conversation.id, recipient: conversation.title, item },
    SetExportGroup: { ids },
    Shelf: { id: shelfId },
    ShelfCount: { id: shelfId },
    ShelfEditor: { id: shelfId },
    ShelfPicker: {},
    Shift: { id: mark.shiftId },
    ScanPeek: { code: item.article },
    Stocktake: await card('listStocktakes'),
    Task: await card('listTasks'),
    WarehouseEditor: { id: warehouseId },
  };
}
