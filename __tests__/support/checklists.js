/** Saves a new checklist through the service. Gives its id and its items' ids, in order. */
export async function addChecklist(wallet, name, texts) {
  const { id } = await wallet.services.checklists.add({
    name,
    items: texts.map(text => ({ itemId: null, text })),
  });
  const items = wallet.records().items.filter(item => item.templateId === id);
  return { id, itemIds: items.map(item => item.id) };
}

/** Starts a run, ticks every item and completes it. Gives its id. */
export async function runThrough({ services }, checklist, droneId = null) {
  const { id } = await services.checklists.startRun(checklist.id, droneId);
  for (const itemId of checklist.itemIds) {
    await services.checklists.setTick(id, itemId, true);
  }
  await services.checklists.completeRun(id);
  return id;
}
