export interface RentTables {}
