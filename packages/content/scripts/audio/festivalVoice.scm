;; Loaded by text2wave before it synthesizes English narration.

(voice_cmu_us_slt_arctic_hts)

;; -r is the speech rate; 1.0 is the default.
(set! hts_engine_params (append hts_engine_params '(("-r" 0.93))))

;; Words that the CMU lexicon or its letter-to-sound rules mispronounce.
;; Entry format: (word part-of-speech (((phonemes) stress) ...)), one item per syllable.
(lex.add.entry '("antonine" nil (((ae n) 1) ((t ax) 0) ((n ay n) 1))))
(lex.add.entry '("antoninus" nil (((ae n) 1) ((t ax) 0) ((n ay) 1) ((n ax s) 0))))
(lex.add.entry '("aquileia" nil (((ae) 1) ((k w ax) 0) ((l ey) 1) ((ax) 0))))
(lex.add.entry '("aristo" nil (((ax) 0) ((r ih) 1) ((s t ow) 0))))
(lex.add.entry '("arnuphis" nil (((aa r) 0) ((n uw) 1) ((f ih s) 0))))
(lex.add.entry '("atticus" nil (((ae) 1) ((t ih) 0) ((k ax s) 0))))
(lex.add.entry '("aurelius" nil (((ao) 0) ((r iy) 1) ((l iy) 0) ((ax s) 0))))
(lex.add.entry '("avidius" nil (((ax) 0) ((v ih) 1) ((d iy) 0) ((ax s) 0))))
(lex.add.entry '("boars" nil (((b ao r z) 1))))
(lex.add.entry '("carnuntum" nil (((k aa r) 0) ((n ah n) 1) ((t ax m) 0))))
(lex.add.entry '("chatti" nil (((k ae) 1) ((t iy) 0))))
(lex.add.entry '("commodus" nil (((k aa) 1) ((m ax) 0) ((d ax s) 0))))
(lex.add.entry '("epictetus" nil (((eh) 1) ((p ih k) 0) ((t iy) 1) ((t ax s) 0))))
(lex.add.entry '("epicurus" nil (((eh) 1) ((p ih) 0) ((k y uh) 1) ((r ax s) 0))))
(lex.add.entry '("faustina" nil (((f ao) 0) ((s t iy) 1) ((n ax) 0))))
(lex.add.entry '("fronto" nil (((f r aa n) 1) ((t ow) 0))))
(lex.add.entry '("hadrian" nil (((hh ey) 1) ((d r iy) 0) ((ax n) 0))))
(lex.add.entry '("herodes" nil (((hh ax) 0) ((r ow) 1) ((d iy z) 0))))
(lex.add.entry '("herodian" nil (((hh ax) 0) ((r ow) 1) ((d iy) 0) ((ax n) 0))))
(lex.add.entry '("marcomanni" nil (((m aa r) 1) ((k ow) 0) ((m ae) 1) ((n iy) 0))))
(lex.add.entry '("philostratus" nil (((f ih) 0) ((l aa) 1) ((s t r ax) 0) ((t ax s) 0))))
(lex.add.entry '("rusticus" nil (((r ah) 1) ((s t ih) 0) ((k ax s) 0))))
(lex.add.entry '("rutilianus" nil (((r uw) 0) ((t ih) 1) ((l iy) 0) ((ey) 1) ((n ax s) 0))))
(lex.add.entry '("sarmatians" nil (((s aa r) 0) ((m ey) 1) ((sh ax n z) 0))))
(lex.add.entry '("sarmaticus" nil (((s aa r) 0) ((m ae) 1) ((t ih) 0) ((k ax s) 0))))
(lex.add.entry '("seleucia" nil (((s ax) 0) ((l uw) 1) ((sh ax) 0))))
(lex.add.entry '("verissimus" nil (((v eh) 0) ((r ih) 1) ((s ih) 0) ((m ax s) 0))))
