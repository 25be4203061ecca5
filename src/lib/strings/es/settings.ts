import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  'storage.damaged': 'No se pudieron leer tus planes.',
  'storage.partlyDamaged': 'No se pudieron leer algunos de tus planes.',
  'storage.damagedDetail':
    'Los datos se conservan. En Ajustes puedes exportarlos o importar una copia.',
  'storage.unopened': 'No se pudieron abrir tus planes.',
  'storage.unopenedDetail': 'Siguen como estaban. Cierra la app y vuelve a abrirla.',
  'storage.newerVersion': 'Tus planes se guardaron con una versión más reciente.',
  'storage.newerVersionDetail': 'Actualiza la app para verlos y cambiarlos. Siguen como estaban.',
  'storage.copyUsed': 'Tus planes se recuperaron de la copia interna.',
  'storage.copyUsedDetail': 'Comprueba que estén tus últimos cambios.',
  'storage.recovered': 'Se recuperaron planes que antes no se podían leer.',
  'storage.recoveredDetail': 'Ya están en tu calendario.',
  'storage.writeFailed': 'No se pudo guardar. No ha cambiado nada.',
  'storage.writeFailedDetail': 'Puede que no quede espacio. Libera un poco y vuelve a intentarlo.',
  'storage.overLimit': 'La app admite hasta 20 000 planes y 10 MB.',
  'storage.invalid': 'La app encontró un error en ese plan. Revisa el nombre y las fechas.',
  'storage.copyFailed': 'No se pudo guardar la copia interna. Exporta una copia de seguridad.',
  'unreadable.some': 'No se pudo leer parte de los datos guardados.',
  'unreadable.named': {
    one: 'No se pudo leer un plan: %{names}.',
    other: 'No se pudieron leer algunos planes: %{names}.'
  },
  'unreadable.hint': 'El texto dañado se conserva en este teléfono.',
  'unreadable.export': 'Exportar el texto dañado',
  'replaced.title': 'Planes anteriores',
  'replaced.bringBack': 'Recuperar los planes anteriores',
  'replaced.hint': 'Los que tenías antes de usar «Reemplazar todo» por última vez.',
  'replaced.unreadable': 'No se pudieron leer los planes anteriores.',

  'settings.title': 'Ajustes',
  'settings.appearance': 'Apariencia',
  'settings.language': 'Idioma',
  'settings.plans': 'Planes',
  'settings.purchase': 'Compra',
  'settings.freeCount': '%{count} de 5 gratis',
  'settings.export': 'Exportar copia de seguridad',
  'settings.import': 'Importar copia de seguridad',
  'settings.restore': 'Restaurar compras',
  'settings.rate': 'Valorar la app',
  'settings.privacy':
    'Sin cuenta, sin anuncios y sin servidores. Tus planes se quedan en este teléfono.',
  'settings.storeMode': 'Tienda local (desarrollo)',
  'choice.system': 'Sistema',
  'choice.light': 'Claro',
  'choice.dark': 'Oscuro',
  'choice.en': 'English',
  'choice.es': 'Español',
  'choice.normal': 'Normal',
  'choice.unreachable': 'Sin conexión',
  'choice.refuse': 'Rechazar',

  'backup.exportFailed': 'No se pudo exportar la copia.',
  'backup.openFailed': 'No se pudo abrir el archivo.',
  'backup.invalid': 'Este archivo no es una copia de seguridad válida.',
  'import.found.file': {
    one: 'Este archivo tiene 1 plan.',
    other: 'Este archivo tiene %{count} planes.'
  },
  'import.found.replaced': {
    one: 'La lista anterior tiene 1 plan.',
    other: 'La lista anterior tiene %{count} planes.'
  },
  'import.differing': {
    one: '1 plan es distinto del que tienes en el teléfono: %{names}. Al combinar se conserva el del teléfono.',
    other:
      '%{count} planes son distintos de los que tienes en el teléfono: %{names}. Al combinar se conservan los del teléfono.'
  },
  'import.merge': 'Combinar',
  'import.mergeHint': 'Conserva tus planes y añade los que te faltan.',
  'import.replace': 'Reemplazar todo',
  'import.replaceHint': 'Quita tus planes y deja solo estos.',
  'import.replaceBody':
    'Podrás recuperar tus planes en Ajustes hasta que vuelvas a reemplazarlo todo.',
  'import.replaceTitle': {
    one: 'Tienes 1 plan. ¿Reemplazarlo por %{incoming}?',
    other: 'Tienes %{count} planes. ¿Reemplazarlos por %{incoming}?'
  },
  'import.replaced': { one: 'Se importó 1 plan.', other: 'Se importaron %{count} planes.' },
  'import.merged': 'Añadidos: %{added}. Omitidos: %{skipped}.',
  'fault.tooLarge':
    'Ocupa más de 10 MB, y ninguna copia ocupa tanto. Elige el archivo que exportó la app.',
  'fault.tooManyPlans': 'Tiene más de 20 000 planes. Quita algunos del archivo.',
  'fault.empty': 'Está vacío. Vuelve a copiarlo o a exportarlo.',
  'fault.utf16': 'Está guardado como UTF-16. Guárdalo como UTF-8 en un editor de texto.',
  'fault.encoding':
    'Usa una codificación antigua, como ANSI de Windows. Guárdalo como UTF-8 en un editor de texto.',
  'fault.cutShort': 'Está incompleto. Vuelve a copiarlo o a exportarlo.',
  'fault.trailingComma':
    'En la línea %{line} sobra una coma tras el último elemento, cerca de «%{near}». Quítala.',
  'fault.syntax':
    'La línea %{line} no es JSON válido, cerca de «%{near}». Revisa las comillas y las comas.',
  'fault.version': 'El campo «version» falta o tiene un valor desconocido. Ponle el número 1.',
  'fault.noList': 'Le falta la lista «plans». Vuelve a exportarlo.',
  'fault.format':
    'No es de Yearly Planner. Elige un archivo creado con «Exportar copia de seguridad».',
  'fault.newerVersion': 'Procede de una versión más reciente. Actualiza la app primero.',
  'fault.plan': 'El plan %{number}',
  'fault.namedPlan': 'El plan %{number} (%{title})',
  'fault.mend': 'Corrige el archivo y vuelve a importarlo.',
  'fault.field': '%{plan} no tiene un valor válido en «%{field}».',
  'fault.kind': '%{plan} es de tipo «%{value}», y los tipos son %{kinds}.',
  'fault.titleBlank': '%{plan} no tiene nombre.',
  'fault.titleLong': '%{plan} tiene un nombre de más de 60 caracteres.',
  'fault.dateYearLast':
    '%{plan} tiene la fecha «%{value}». Con el año al final, el día y el mes son ambiguos: escribe AAAA-MM-DD.',
  'fault.dateSpelling': '%{plan} tiene la fecha «%{value}», que no está escrita como AAAA-MM-DD.',
  'fault.dateOutOfRange': '%{plan} tiene la fecha %{value}, que no está entre 1900 y 2100.',
  'fault.dateImpossible': '%{plan} tiene la fecha %{value}, que no existe.',
  'fault.endsBeforeStart': '%{plan} termina antes de empezar.',
  'fault.tooLong': '%{plan} dura más de 366 días.',
  'fault.repeat':
    '%{plan} tiene un «repeatsYearly» que no corresponde a su tipo: solo se repiten los cumpleaños y los aniversarios.',
  'fault.repeatedId': '%{plan} tiene el mismo id que un plan anterior.',

  'crash.title': 'Algo salió mal',
  'crash.body':
    'Tus planes siguen guardados. Exporta una copia por si acaso y vuelve a intentarlo.',
  'crash.retry': 'Reintentar'
};
