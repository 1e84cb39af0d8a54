export interface ImportsTables {}
