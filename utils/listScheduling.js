// On phones, virtualized lists already render their next rows on a timer.

export function configureListScheduling() {}
