export interface WidgetFigure {
  label: string;
  value: string;
}

/** All that the widget has, already worded. WidgetSnapshot.swift reads the same shape. */
export interface WidgetSnapshot {
  title: string;
  /** Shown when there is no day, or it has ended. */
  hint: string;
  day?: {
    revenue: WidgetFigure;
    deals: WidgetFigure;
    newItems: WidgetFigure;
    takenAt: string;
    /** In milliseconds since 1970. */
    endsAt: number;
  };
}

export interface Widget {
  show(snapshot: WidgetSnapshot): Promise<void>;
}
