import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { dequal } from 'dequal';
import { type FormikErrors, getIn, useFormik } from 'formik';
import useLatestCallback from 'use-latest-callback';
import type * as z from 'zod';

import { check, type FaultCode, type FieldFault } from '@unbolt/data/faults';

import { type Failure, failureOf } from '@app/data/Failure';
import { useHold, useResumed } from '@app/data/session/held';

/** What a field component needs of its form. */
export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur?(): void;
  error?: string;
  /** Changes each time a failed save should bring the user to this field. */
  focusRequest?: number;
}

/** Stands in a field whose text is not a value yet, such as "1.234" for money. */
export class Unreadable {
  constructor(readonly code: FaultCode) {}
}

interface Options<Values> {
  /** From `Data/`, so that the form refuses what the server would. */
  schema: z.ZodType;
  /** Read once: a live change never wipes what is being typed. */
  initial: Values;
  /** What the server said of these values before the form opened. */
  refusal?: Failure;
  /** Rules across fields. */
  moreFaults?(values: Values): FieldFault[];
  onSubmit(values: Values): Promise<unknown>;
}

const isAbout = (path: string) => (fault: FieldFault) =>
  fault.field === path || fault.field.startsWith(`${path}.`);

export function useForm<Values extends object>(options: Options<Values>) {
  const { t } = useTranslation();
  const { initialValues, values: resumed } = useResumed('form', () => ({
    initialValues: options.initial,
    values: options.initial,
  }));
  const [refusal, setRefusal] = useState(
    options.refusal && { failure: options.refusal, values: initialValues },
  );
  const isSaving = useRef(false);

  function faultsIn(values: Values): FieldFault[] {
    const { faults } = check(options.schema, values);
    if (!faults) return options.moreFaults?.(values) ?? [];
    return faults.map(fault => {
      const typed: unknown = getIn(values, fault.field);
      return typed instanceof Unreadable
        ? { ...fault, code: typed.code }
        : fault;
    });
  }

  const formik = useFormik<Values>({
    initialValues: resumed,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values =>
      Object.fromEntries(
        faultsIn(values).map(({ field, code }) => [field, code]),
      ) as FormikErrors<Values>,
    async onSubmit(values) {
      if (isSaving.current) return;
      isSaving.current = true;
      setRefusal(undefined);
      try {
        await options.onSubmit(values);
      } catch (error) {
        setRefusal({ failure: failureOf(error), values });
      } finally {
        isSaving.current = false;
      }
    },
  });

  const { values, touched } = formik;
  useHold('form', { initialValues, values });
  const submitCount = formik.submitCount + (options.refusal ? 1 : 0);
  const faults = [
    ...faultsIn(values),
    // The server's word on a field stands until that field is changed.
    ...(refusal?.failure.errors ?? []).filter(
      ({ field }) => getIn(values, field) === getIn(refusal?.values, field),
    ),
  ];
  const wordFault = ({ code, limit, value }: FieldFault) =>
    t(`faults.${code}`, { limit, value });

  const leaveField = useLatestCallback((path: string) => {
    // Passing through a field without typing is no mistake yet.
    if (getIn(values, path) === getIn(initialValues, path)) return;
    void formik.setFieldTouched(path);
  });
  // The same each time, so that typing in one field does not redraw the others.
  const [handlersOf] = useState(() =>
    weakMapMemoize((path: string) => ({
      onChange: (value: unknown) => void formik.setFieldValue(path, value),
      onBlur: () => leaveField(path),
    })),
  );

  /** For a value inside another, such as `marketplacePrices.drom`. */
  function fieldAt<Value>(path: string): Binding<Value> {
    const isShown = submitCount > 0 || Boolean(getIn(touched, path));
    const fault = isShown ? faults.find(isAbout(path)) : undefined;
    return {
      value: getIn(values, path) as Value,
      ...handlersOf(path),
      error: fault && wordFault(fault),
      focusRequest: fault && fault === faults[0] ? submitCount : undefined,
    };
  }

  return {
    values,
    field: <Name extends keyof Values & string>(name: Name) =>
      fieldAt<Values[Name]>(name),
    fieldAt,
    change: (patch: Partial<Values>) =>
      void formik.setValues(current => ({ ...current, ...patch })),
    submit: () => void formik.submitForm(),
    isSubmitting: formik.isSubmitting,
    isDirty: !dequal(values, initialValues),
    /** True from the tap on Save until `onSubmit` ends, without waiting for a render. */
    isSaving,
    /** A refusal that no field of this form can show. */
    failure: refusal?.failure.errors?.every(({ field }) => field in values)
      ? undefined
      : refusal?.failure,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
