export interface Speech {}
