package app.wakeline.wear.replay

import app.wakeline.wear.core.session.PaddleType
import app.wakeline.wear.core.strokes.MotionSample
import app.wakeline.wear.core.strokes.StrokeDetector
import kotlin.math.roundToLong
import kotlin.system.exitProcess

/** The program behind scripts/replay-motion.sh. It is not part of the app. */
fun main(arguments: Array<String>) {
    val type = PaddleType.entries.find { it.hasStrokes && it.name.lowercase() == arguments.singleOrNull() }
        ?: exitWithError("Usage: replay-motion.sh <kayak|crew>")
    for (firstRow in generateSequence(::readlnOrNull)) {
        val detector = StrokeDetector(type)
        val rows = generateSequence(firstRow) { readlnOrNull() }.takeWhile { it.isNotBlank() }
        println(rows.sumOf { detector.addSample(parseSample(it)).size })
    }
}

private fun parseSample(row: String): MotionSample {
    val values = row.split(',').map { it.toDoubleOrNull() ?: Double.NaN }
    if (values.size != 4 || !values.all { it.isFinite() }) exitWithError("Expected time_s,x,y,z but received: $row")
    val (timeSec, x, y, z) = values
    return MotionSample((timeSec * 1000).roundToLong(), x, y, z)
}

private fun exitWithError(message: String): Nothing {
    System.err.println(message)
    exitProcess(1)
}
