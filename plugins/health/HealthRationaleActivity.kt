package app.wakeline.paddle

import android.app.Activity
import android.app.AlertDialog
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/** Health Connect opens this activity from the privacy policy link on its permission screens. */
class HealthRationaleActivity : Activity() {
    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        val builder = AlertDialog.Builder(this, android.R.style.Theme_DeviceDefault_Dialog_Alert)
        builder.setTitle(R.string.health_rationale_title)
        builder.setMessage(R.string.health_rationale_message)
        builder.setPositiveButton(android.R.string.ok, null)
        builder.setOnDismissListener { finish() }

        val policyUrl = getString(R.string.privacy_policy_url)
        if (policyUrl.isNotEmpty()) {
            builder.setNeutralButton(R.string.privacy_policy_label) { _, _ ->
                startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(policyUrl)))
            }
        }
        builder.show()
    }
}
